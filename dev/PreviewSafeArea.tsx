import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** From this window width, preview.css draws the body as a phone. */
const MIN_FRAMED_WIDTH = 600;
const PHONE_FRAME_INSETS = {top: 44, bottom: 28, left: 0, right: 0};
const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};

export function PreviewSafeArea({children}: {children: ReactNode}) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  const {clientWidth: width, clientHeight: height} = document.body;
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={isFramed ? PHONE_FRAME_INSETS : NO_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
