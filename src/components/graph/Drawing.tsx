import { Canvas } from '@shopify/react-native-skia';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { Caption, Card } from '../ui';

export function DrawingMessage({ text }: { text: string }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.message]}>
      <Card>
        <Caption centred>{text}</Caption>
      </Card>
    </View>
  );
}

/** A Skia canvas that fills its parent. Without WebGL it says so, and the screen lives on. */
export function Drawing({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  return (
    <ErrorBoundary fallback={<DrawingMessage text={t('graph.unavailable')} />}>
      <Canvas style={StyleSheet.absoluteFill}>{children}</Canvas>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', justifyContent: 'center', paddingLeft: 52, paddingRight: 12 },
});
