import {createElement, useEffect, useRef} from 'react';
import {Platform, type ModalProps} from 'react-native';

/** Calls onDismiss after closing, on iOS only, as the native Modal does. */
export function FakeModal(props: ModalProps) {
  const {visible = true, onDismiss} = props;
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) {
      onDismiss?.();
    }
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
