import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { Keyboard } from 'react-native';
import { BackButton } from './BackButton';
import { HelpButton } from './HelpButton';
import { Page, type PageProps } from './Page';
import { useSystemBack } from './useSystemBack';

type Props = Omit<PageProps, 'trailing' | 'isAboveTabs'> & {
  /** For a screen with steps of its own. Otherwise Back leaves the screen. */
  onBack?(): void;
};

/** A page inside the navigator. Every one carries the help button, so none can forget it. */
export function Screen({ leading, onBack, ...page }: Props) {
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const isPushed = useRoute().name !== 'Home' && !isTab;
  const goBack = onBack ?? (isPushed ? navigation.goBack : undefined);
  useSystemBack(onBack);

  function openHelp(): void {
    Keyboard.dismiss();
    navigation.navigate('Help');
  }

  return (
    <Page
      {...page}
      isAboveTabs={isTab}
      leading={
        <>
          {goBack && <BackButton onPress={goBack} />}
          {leading}
        </>
      }
      trailing={<HelpButton onPress={openHelp} />}
    />
  );
}
