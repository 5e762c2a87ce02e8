import {
  InfoIcon,
  LockIcon,
  ShareIcon,
  SmartphoneIcon,
  SparklesIcon,
  TrashIcon,
} from '@/components/icons';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';

const FACTS = [
  {
    icon: SmartphoneIcon,
    title: 'First, only this phone',
    detail:
      'A photo is shrunk and its location is removed. Nothing leaves until you tap “Make my list”.',
  },
  {
    icon: SparklesIcon,
    title: 'Then Smidge’s own server',
    detail:
      'Software there reads the photo to write your steps. It isn’t sent to an outside AI service.',
  },
  {
    icon: LockIcon,
    title: 'Kept for your account',
    detail:
      'Before and after photos are stored so they reach your other phones. There are no public links.',
  },
  {
    icon: ShareIcon,
    title: 'Shared only by you',
    detail: 'A picture is made on this phone when you ask, and you can cover any part of it first.',
  },
  {
    icon: TrashIcon,
    title: 'Deleted when you say',
    detail:
      'Deleting a session removes its photos from your phones and the server. Backups, such as your iPhone’s, keep them until they’re replaced.',
  },
  {
    icon: InfoIcon,
    title: 'If Smidge crashes',
    detail:
      'A technical report goes to Firebase Crashlytics, with no photos, tags, steps or email address.',
  },
];

export function Privacy() {
  return (
    <Screen header={<ScreenBar title="Where your photos go" />}>
      <ScrollBody>
        <RowGroup>
          {FACTS.map((fact) => (
            <InfoRow key={fact.title} {...fact} />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
