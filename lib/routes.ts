import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = { Home: undefined; Orders: undefined; Profile: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Address: { addressId?: string } | undefined;
  Addresses: undefined;
  Menu: { venueId: string; dishId?: string };
  Cart: undefined;
  SignIn: undefined;
  Checkout: undefined;
  Order: { orderId: string; justPlaced?: boolean };
  Points: undefined;
  Account: undefined;
  Feedback: { orderId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}
