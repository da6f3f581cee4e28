import { useMemo, useRef, useState } from 'react';

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

function findAdjacentIndex(indexes, index, step) {
  return indexes[indexes.indexOf(index) + step] ?? index;
}

/**
 * Tracks which bar shows its tooltip: by hover, keyboard focus, tap, or hold and slide.
 *
 * @param {string} rangeKey Identifies the charted range. The selection ends when it changes.
 * @param {number[]} readableIndexes The bars that have a tooltip, in order.
 * @param {number} columnWidth
 * @param {(index: number) => void} [onOpen] Handles a tap. Without it, a tap toggles the tooltip.
 */
export function useBarSelection(rangeKey, readableIndexes, columnWidth, onOpen) {
  const [selection, setSelection] = useState(null);
  const slideOrigin = useRef(null);
  const barElements = useRef([]);

  const isSelectionValid =
    selection?.rangeKey === rangeKey && readableIndexes.includes(selection.index);
  const activeIndex = isSelectionValid ? selection.index : null;

  const handlers = useMemo(() => {
    const selectBar = (index) => setSelection({ index, rangeKey });
    const clearSelection = () => setSelection(null);

    // In a browser, hover or focus selects a bar before its tap, which must not then close it.
    function toggleBar(index) {
      setSelection((current) => {
        const isSecondTap =
          current?.isTapped && current.index === index && current.rangeKey === rangeKey;
        return isSecondTap ? null : { index, rangeKey, isTapped: true };
      });
    }

    function endSlide() {
      if (slideOrigin.current) {
        slideOrigin.current = null;
        clearSelection();
      }
    }

    const barHandlers = {
      selectBar,
      clearSelection,
      registerBar(index, element) {
        barElements.current[index] = element;
      },
      pressBar(index) {
        if (onOpen) {
          clearSelection();
          onOpen(index);
        } else {
          toggleBar(index);
        }
      },
      startSlide(index, pageX) {
        slideOrigin.current = { index, pageX };
        selectBar(index);
      },
      pressKey(index, key) {
        if (key === 'Escape') {
          clearSelection();
        } else if (key in KEY_STEPS) {
          barElements.current[findAdjacentIndex(readableIndexes, index, KEY_STEPS[key])].focus();
        }
      },
    };

    // After a long press on a bar, the plot takes over the touch so that it can cross columns.
    const plotHandlers = {
      onStartShouldSetResponderCapture() {
        slideOrigin.current = null;
        return false;
      },
      onMoveShouldSetResponderCapture: () => slideOrigin.current !== null,
      // Returning true stops the enclosing Android ScrollView from intercepting the touch.
      onResponderGrant: () => true,
      onResponderTerminationRequest: () => false,
      onResponderMove({ nativeEvent }) {
        if (!slideOrigin.current) {
          return;
        }
        const { index, pageX } = slideOrigin.current;
        const touchedIndex = index + Math.round((nativeEvent.pageX - pageX) / columnWidth);
        if (readableIndexes.includes(touchedIndex)) {
          selectBar(touchedIndex);
        }
      },
      onResponderRelease: endSlide,
      onResponderTerminate: endSlide,
      onTouchEnd: endSlide,
    };

    return { barHandlers, plotHandlers };
  }, [rangeKey, readableIndexes, columnWidth, onOpen]);

  return { activeIndex, ...handlers };
}
