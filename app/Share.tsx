import { PAIR_UNAVAILABLE_MESSAGE, usePairUris } from '@/components/photos/usePairUris';
import { ShareEditor } from '@/components/share/ShareEditor';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';

export function Share() {
  const uris = usePairUris();
  if (uris) return <ShareEditor uris={uris} />;
  return (
    <Screen header={<ScreenBar title="Share" />}>
      <ScrollBody centered>
        {uris === null ? (
          <TuftMessage mood="idle" title="Not here just yet" message={PAIR_UNAVAILABLE_MESSAGE} />
        ) : (
          <LoadingIndicator />
        )}
      </ScrollBody>
    </Screen>
  );
}
