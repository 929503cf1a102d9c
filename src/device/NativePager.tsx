import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import PagerView from 'react-native-pager-view';
import type {PagerProps} from '@context/dependencies';

export function NativePager({pageIndex, onPageChange, children}: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndex = useRef(pageIndex);

  // After a swipe the view is on pageIndex already, and setPage would interrupt it.
  useEffect(() => {
    if (pageIndex !== nativePageIndex.current) {
      nativePageIndex.current = pageIndex;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      onPageSelected={({nativeEvent}) => {
        nativePageIndex.current = nativeEvent.position;
        onPageChange(nativeEvent.position);
      }}
      style={styles.pager}>
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1},
});
