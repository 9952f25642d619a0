import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { Button } from '@daymark/mobile/src/components/Button.js';
import { Card } from '@daymark/mobile/src/components/Card.js';
import { TextField } from '@daymark/mobile/src/components/TextField.js';
import { CARD_GAP, CONTENT_COLUMN } from '@daymark/mobile/src/theme/layout.js';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Stands in for react-native-webview. It requests nothing; it shows the address and raises the navigation callbacks. */
export function FakeWebView({ ref, source, onShouldStartLoadWithRequest, onNavigationStateChange, onLoad, onError }) {
  const [visitedUrls, setVisitedUrls] = useState([source.uri]);
  const [targetUrl, setTargetUrl] = useState(() => new URL('/help', source.uri).href);
  const loadTarget = () => setVisitedUrls([...visitedUrls, targetUrl]);
  const reportNavigation = useEffectEvent((urls) => {
    onLoad();
    onNavigationStateChange({ url: urls.at(-1), canGoBack: urls.length > 1 });
  });

  useImperativeHandle(ref, () => ({ goBack: () => setVisitedUrls((urls) => urls.slice(0, -1)) }));
  useEffect(() => reportNavigation(visitedUrls), [visitedUrls]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card title="Simulated web view" subtitle="A phone shows this page of the company’s platform here.">
        <AppText color="accent">{visitedUrls.at(-1)}</AppText>
      </Card>
      <TextField label="Address on this page" value={targetUrl} onChangeText={setTargetUrl} autoCapitalize="none" />
      <Button
        variant="secondary"
        label="Follow as a link"
        onPress={() => onShouldStartLoadWithRequest({ url: targetUrl, isTopFrame: true }) && loadTarget()}
      />
      {/* Android loads the target of a form POST without asking the app. */}
      <Button variant="secondary" label="Submit as a form" onPress={loadTarget} />
      <Button variant="text" label="Fail to load" onPress={onError} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: CARD_GAP },
});
