import { type NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Deals: undefined;
  Search: undefined;
  Radar: undefined;
  Coupons: { couponId?: string } | undefined;
  Inbox: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Product: { productId: string };
  Settings: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
