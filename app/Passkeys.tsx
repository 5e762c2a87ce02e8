import { CloudOffIcon, KeyIcon, PlusIcon, RetryIcon, TrashIcon } from '@/components/icons';
import { formatFullDate } from '@/components/sessions/sessionLabels';
import { usePasskeys } from '@/components/settings/usePasskeys';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { Chip } from '@/components/ui/Chip';
import { InfoRow } from '@/components/ui/InfoRow';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices } from '@/context/ServicesContext';

export function Passkeys() {
  const isSupported = useServices().passkeyAuthenticator.isSupported();
  const { passkeys, reloadPasskeys, addPasskey, isAdding, removePasskey } = usePasskeys();

  const footer = (
    <ActionFooter>
      <AppButton
        title="Add a passkey"
        icon={PlusIcon}
        disabled={!isSupported}
        loading={isAdding}
        onPress={addPasskey}
      />
    </ActionFooter>
  );

  return (
    <Screen header={<ScreenBar title="Passkeys" />} footer={footer}>
      <ScrollBody>
        <TuftMessage
          mood="idle"
          tuftSize={120}
          title="Skip the inbox"
          message="A passkey signs you in with your face, fingerprint or screen lock."
        />
        {!isSupported && (
          <Notice message="This phone can’t make passkeys. Email codes always work." />
        )}
        {passkeys.status === 'loading' && <LoadingIndicator />}
        {passkeys.status === 'failed' && (
          <Notice icon={CloudOffIcon} message="I need a connection to show your passkeys.">
            <Chip title="Try again" icon={RetryIcon} onPress={reloadPasskeys} />
          </Notice>
        )}
        {passkeys.status === 'loaded' && passkeys.value.length > 0 && (
          <RowGroup title="Your passkeys">
            {passkeys.value.map(({ id, createdAt, lastUsedAt }) => (
              <InfoRow
                key={id}
                icon={KeyIcon}
                title={`Added ${formatFullDate(createdAt)}`}
                detail={
                  lastUsedAt === null ? 'Not used yet' : `Last used ${formatFullDate(lastUsedAt)}`
                }
              >
                <RoundButton
                  icon={TrashIcon}
                  label={`Remove the passkey added ${formatFullDate(createdAt)}`}
                  color="secondary"
                  onPress={() => removePasskey(id)}
                />
              </InfoRow>
            ))}
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
