// Every screen but Home, as one lazy bundle. With a bundle per screen, the web build would load
// their shared libraries at launch. Inline requires evaluate those on first use.

export { AddressesScreen } from '@/screens/address/AddressesScreen';
export { AddressScreen, FirstAddressScreen } from '@/screens/address/AddressScreen';
export { SignInScreen } from '@/screens/auth/SignInScreen';
export { CartScreen } from '@/screens/cart/CartScreen';
export { CheckoutScreen } from '@/screens/checkout/CheckoutScreen';
export { MenuScreen } from '@/screens/menu/MenuScreen';
export { OrderScreen } from '@/screens/orders/OrderScreen';
export { OrdersScreen } from '@/screens/orders/OrdersScreen';
export { AccountScreen } from '@/screens/profile/AccountScreen';
export { FeedbackScreen } from '@/screens/profile/FeedbackScreen';
export { PointsScreen } from '@/screens/profile/PointsScreen';
export { ProfileScreen } from '@/screens/profile/ProfileScreen';
