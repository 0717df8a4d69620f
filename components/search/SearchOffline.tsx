import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StateView } from '@/components/common/StateView';
import { type OutageStrings } from '@/constants/strings/outage';
import { PRODUCT_STRINGS } from '@/constants/strings/product';

export function SearchOffline({ outage }: { outage: OutageStrings }): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateView
        icon="cloud-offline-outline"
        title={outage.searchTitle}
        message={outage.searchMessage}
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
