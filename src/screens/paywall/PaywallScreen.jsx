import { useState } from 'react';
import { useSettings } from '../../context/StoreContext';
import { ThemeProvider } from '../../context/ThemeContext';
import PaywallOffer from './components/PaywallOffer';
import PaywallSuccess from './components/PaywallSuccess';

/** Route params: `benefit`, listed first, and `nextRoute`, the screen to open after a purchase. */
export default function PaywallScreen({ navigation, route }) {
  const { benefit, nextRoute } = route.params ?? {};
  const { premium, premiumSource } = useSettings();
  const [initialSource] = useState(premiumSource);

  function handleContinue() {
    if (nextRoute) {
      // `popTo` replaces the Paywall when the route is not in the stack.
      navigation.popTo(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }

  return (
    <ThemeProvider forcedScheme="dark">
      {premium && premiumSource !== initialSource ? (
        <PaywallSuccess hadSubscription={initialSource === 'yearly'} onContinue={handleContinue} />
      ) : (
        <PaywallOffer firstBenefit={benefit} ownedProductId={premiumSource} />
      )}
    </ThemeProvider>
  );
}
