import Building from 'lucide-react-native/icons/building';
import Info from 'lucide-react-native/icons/info';
import UserIcon from 'lucide-react-native/icons/user';
import Wifi from 'lucide-react-native/icons/wifi';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useCommand } from '@/components/context/useCommand';
import { SettingRow } from '@/components/settings/SettingRow';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { StorageCard } from '@/components/settings/StorageCard';
import { Card } from '@/components/ui/Card';
import { Content, Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TopBar } from '@/components/ui/TopBar';
import { useSession } from '@/hooks/useSession';
import { CATALOGUE, useStoreQuery } from '@/hooks/useStoreQuery';
import { appVersion } from '@/services/device/appVersion';
import { readDownload } from '@/services/store/downloads';

export function SettingsScreen() {
  const { user, orgCode, workspace } = useSession();
  const run = useCommand();
  const wifiOnly = useStore(workspace.settings.state, (settings) => settings.wifiOnlyPhotos);
  const { data: organisation } = useStoreQuery(
    ['organisation'],
    (scope) => readDownload(scope, 'organisation'),
    CATALOGUE,
  );
  return (
    <Screen top={<TopBar title="Settings" />}>
      <ScrollView>
        <Content className="gap-3 py-4">
          <SectionHeading title="Account" />
          <Card flush>
            <SettingRow icon={UserIcon} label={user.displayName} detail={user.email} />
            <SettingRow
              icon={Building}
              label={organisation?.name ?? ''}
              detail={`Organisation code ${orgCode.toUpperCase()}`}
            />
          </Card>
          <SectionHeading title="Photos" className="mt-2" />
          <Card flush>
            <SwitchRow
              icon={Wifi}
              label="Wi-Fi-only photo upload"
              hint="On mobile data, reports with photos wait for Wi-Fi."
              value={wifiOnly}
              onChange={(wifiOnlyPhotos) => void run(({ settings }) => settings.change({ wifiOnlyPhotos }))}
            />
          </Card>
          <SectionHeading title="This device" className="mt-2" />
          <StorageCard />
          <Card flush className="mb-2">
            <SettingRow icon={Info} label="App version" detail={appVersion} />
          </Card>
          <SignOutButton />
        </Content>
      </ScrollView>
    </Screen>
  );
}
