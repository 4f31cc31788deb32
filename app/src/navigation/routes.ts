import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ChatTrigger, ReplyWanted } from '../features/crisis/HelpScreen';
import type { memberScreens, publicScreens } from './screens';

type PropsOf<Screen> = Screen extends (...props: infer Props) => unknown ? Props : never;
type ParamsOfScreen<Screen> =
  PropsOf<Screen> extends [StaticScreenProps<infer Params>] ? Params : undefined;

/** Reads each screen's params from its own props, so that they are declared once. */
type ParamsOf<Screens> = {
  [Name in keyof Screens]: ParamsOfScreen<Screens[Name]>;
};

export type TabParams = {
  Today: undefined;
  Guide: { replyWanted: ReplyWanted } | undefined;
  Journey: undefined;
  Vault: undefined;
  Me: undefined;
};

export type RootParams = ParamsOf<typeof publicScreens & typeof memberScreens> & {
  Home: NavigatorScreenParams<TabParams> | undefined;
  Help: ChatTrigger | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
