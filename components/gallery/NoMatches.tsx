import { TuftMessage } from '@/components/tuft/TuftMessage';
import { AppButton } from '@/components/ui/AppButton';
import { ScrollBody } from '@/components/ui/ScrollBody';

type NoMatchesProps = { tag: string | null; onShowSessions: () => void };

export function NoMatches({ tag, onShowSessions }: NoMatchesProps) {
  return (
    <ScrollBody centered>
      <TuftMessage
        mood="idle"
        tuftSize={120}
        title={tag === null ? 'No pairs here yet' : `No pairs for ${tag} yet`}
        message="Add an after photo to any session and it appears here."
      />
      <AppButton title="See the sessions" variant="plain" onPress={onShowSessions} />
    </ScrollBody>
  );
}
