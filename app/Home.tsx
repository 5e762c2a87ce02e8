import { HomeBar } from '@/components/home/HomeBar';
import { LevelCard } from '@/components/home/LevelCard';
import { PhotoDraftRow } from '@/components/home/PhotoDraftRow';
import { RecentSessions } from '@/components/home/RecentSessions';
import { StatusNotices } from '@/components/home/StatusNotices';
import { CameraIcon } from '@/components/icons';
import { useStartSession } from '@/components/sessions/useStartSession';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export function Home() {
  const startSession = useStartSession();
  const footer = (
    <ActionFooter>
      <AppButton title="Start with a photo" icon={CameraIcon} onPress={startSession} />
    </ActionFooter>
  );
  return (
    <Screen header={<HomeBar />} footer={footer}>
      <ScrollBody>
        <LevelCard />
        <PhotoDraftRow />
        <RecentSessions />
        <StatusNotices />
      </ScrollBody>
    </Screen>
  );
}
