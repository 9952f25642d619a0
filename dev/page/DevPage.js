import { App } from '@daymark/mobile/src/root/App.js';
import { PALETTES } from '@daymark/mobile/src/theme/palettes.js';
import { ThemeProvider } from '@daymark/mobile/src/theme/ThemeProvider.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Panel } from './Panel.js';
import { PhoneFrame } from './PhoneFrame.js';

// A narrower window, such as a phone or a 768-point tablet, shows the app alone.
const MIN_FRAMED_WIDTH = 880;

export function DevPage({ services, controls }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  const [textScale, setTextScale] = useState(() => Number(localStorage.getItem('textScale') ?? 1));

  function changeTextScale(value) {
    localStorage.setItem('textScale', value);
    setTextScale(value);
  }

  return (
    <ThemeProvider scheme="dark">
      <View style={[styles.page, isFramed && styles.framedPage]}>
        <PhoneFrame isFramed={isFramed} controls={controls}>
          <App services={services} textScale={textScale} />
        </PhoneFrame>
        {isFramed && <Panel controls={controls} textScale={textScale} onTextScaleChange={changeTextScale} />}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 48 },
  framedPage: { backgroundColor: PALETTES.dark.surfaceInset, colorScheme: 'dark' },
});
