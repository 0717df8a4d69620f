import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { type Store } from '@/lib/api/types';
import { getStoreInitial } from '@/lib/format/storeInitial';

import { BaseText } from './BaseText';
import { RemoteImage } from './RemoteImage';

interface StoreLogoProps {
  store: Store;
  size?: number;
}

export function StoreLogo({ store, size = 40 }: StoreLogoProps): ReactElement {
  const styles = useStyles();
  const initial = (
    <BaseText size="subtitle" weight="bold" color="primary" allowFontScaling={false}>
      {getStoreInitial(store.name)}
    </BaseText>
  );

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <RemoteImage url={store.logoUrl} fallback={initial} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
