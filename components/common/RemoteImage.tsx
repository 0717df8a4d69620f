import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

interface RemoteImageProps {
  url: string | null | undefined;
  /** Shown when `url` is missing or fails to load. */
  fallback: ReactElement;
}

/** Shows the whole picture inside its parent. */
export function RemoteImage({ url, fallback }: RemoteImageProps): ReactElement {
  // A URL rather than a flag, because lists recycle this component for other rows.
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) return fallback;

  return (
    <Image
      source={url}
      recyclingKey={url}
      alt=""
      accessible={false}
      contentFit="contain"
      transition={150}
      onError={() => setFailedUrl(url)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
