import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StateView } from '@/components/common/StateView';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { SEARCH_STRINGS } from '@/constants/strings/search';

export function SearchOffline(): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateView
        icon="cloud-offline-outline"
        title={SEARCH_STRINGS.offlineTitle}
        message={SEARCH_STRINGS.offlineMessage}
        action={{
          label: PRODUCT_STRINGS.browseDeals,
          onPress: () => navigation.navigate('Tabs', { screen: 'Deals' }),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
