import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { LANGUAGES } from '../../../domain/core/language';
import { cityName } from '../../../domain/places/cities';
import { BlockedRidersRow } from '../../components/community/CommunityRows';
import { NoticeSettings } from '../../components/inbox/NoticeSettings';
import { ChoiceSheet, CitySheet, Row, RowGroup, Screen } from '../../components/ui';
import { usePlatform } from '../../context/platform';
import { chooseCity } from '../../hooks/accounts/usePreferences';
import { useHasAccess } from '../../hooks/accounts/useSession';
import { useSignOut } from '../../hooks/accounts/useSignIn';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { deviceSettings } from '../../stores/device';
import { askFirst } from '../../stores/overlays';

function LeavingRows(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const signOut = useSignOut();
  return (
    <RowGroup>
      <Row
        icon={LogOut}
        label={t('accounts.signOut')}
        onPress={() =>
          askFirst({
            title: t('accounts.signOutQuestion'),
            text: t('accounts.signOutText'),
            action: t('accounts.signOut'),
            onConfirm: signOut.start,
          })
        }
      />
      <Row
        destructive
        icon={UserX}
        label={t('accounts.deletion.title')}
        onPress={() => go.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const { openSettings } = usePlatform();
  const settings = useStore(deviceSettings);
  const [sheet, setSheet] = useState<'language' | 'city' | null>(null);
  const active = useHasAccess('rider');
  const signedIn = useHasAccess('signedIn');
  const languages = [null, ...LANGUAGES].map(value => ({
    value,
    label: t(`accounts.settings.languages.${value ?? 'device'}`),
  }));

  return (
    <Screen title={t('accounts.settings.title')}>
      <RowGroup title={t('accounts.settings.general')}>
        <Row
          icon={Languages}
          label={t('accounts.settings.language')}
          value={t(`accounts.settings.languages.${settings.language ?? 'device'}`)}
          onPress={() => setSheet('language')}
        />
        <Row
          icon={MapPin}
          label={t('common.city')}
          value={cityName(language, settings.city)}
          onPress={() => setSheet('city')}
        />
        <Row
          icon={LocateFixed}
          label={t('accounts.settings.location')}
          detail={t('accounts.settings.locationText')}
          onPress={() => void openSettings()}
        />
        {active && <BlockedRidersRow />}
      </RowGroup>
      {active && <NoticeSettings />}
      <RowGroup title={t('accounts.settings.about')}>
        <Row icon={FileText} label={t('legal.terms.title')} onPress={() => go.navigate('Terms')} />
        <Row
          icon={Shield}
          label={t('legal.privacy.title')}
          onPress={() => go.navigate('Privacy')}
        />
      </RowGroup>
      {signedIn && <LeavingRows />}
      {sheet === 'language' && (
        <ChoiceSheet
          title={t('accounts.settings.language')}
          options={languages}
          value={settings.language}
          onChange={chosen => deviceSettings.setState({ language: chosen })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'city' && (
        <CitySheet value={settings.city} onChange={chooseCity} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
