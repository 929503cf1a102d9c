import {useRef, type CSSProperties, type PointerEvent} from 'react';
import type {PagerProps} from '@context/dependencies';

const MIN_SWIPE_DISTANCE = 50;

/** Changes the page on a horizontal drag with a finger or the mouse. */
export function PreviewPager({pageIndex, onPageChange, children}: PagerProps) {
  const dragStartX = useRef(0);
  const trackStyle = {
    ...styles.track,
    transform: `translateX(${-100 * pageIndex}%)`,
  };

  function finishDrag({clientX}: PointerEvent) {
    const distance = dragStartX.current - clientX;
    const nextIndex = pageIndex + Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && children[nextIndex]) {
      onPageChange(nextIndex);
    }
  }

  return (
    <div
      style={styles.viewport}
      onPointerDown={event => (dragStartX.current = event.clientX)}
      onPointerUp={finishDrag}>
      <div style={trackStyle}>
        {children.map(page => (
          <div key={page.key} className="pager-page" style={styles.page}>
            {page}
          </div>
        ))}
      </div>
    </div>
  );
}

const styles = {
  viewport: {flex: 1, minHeight: 0, overflow: 'clip', userSelect: 'none'},
  track: {display: 'flex', height: '100%', transition: 'transform 250ms'},
  page: {
    display: 'flex',
    flexDirection: 'column',
    flex: '0 0 100%',
    minWidth: 0,
  },
} satisfies Record<string, CSSProperties>;
