import {useRef, useState, type ComponentRef, type RefObject} from 'react';
import {get, type FieldErrors} from 'react-hook-form';
import type {View} from 'react-native';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {sizes} from '../../shared/theme/theme';
import type {Anchors} from './FieldAnchor';

type ScrollViewHandle = ComponentRef<typeof KeyboardAwareScrollView>;

type ScrollToError = {
  anchors: Anchors;
  scrollRef: RefObject<ScrollViewHandle | null>;
  /** The view that holds every field. */
  contentRef: RefObject<View | null>;
  scrollToFirstError(errors: FieldErrors): Promise<void>;
};

const measureOffset = (field: View, content: View): Promise<number> =>
  new Promise(resolve =>
    field.measureLayout(
      content,
      (_, top) => resolve(top),
      () => resolve(0),
    ),
  );

export const useScrollToError = (): ScrollToError => {
  const [anchors] = useState<Anchors>(() => new Map());
  const scrollRef = useRef<ScrollViewHandle>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();

  const scrollToFirstError = async (errors: FieldErrors): Promise<void> => {
    const offsets = await Promise.all(
      [...anchors].flatMap(([{current: field}, name]) =>
        field && contentRef.current && get(errors, name)
          ? [measureOffset(field, contentRef.current)]
          : [],
      ),
    );
    const [firstOffset = 0] = offsets.sort((a, b) => a - b);
    scrollRef.current?.scrollTo({
      y: Math.max(firstOffset - sizes.cardGap, 0),
      animated,
    });
  };

  return {anchors, scrollRef, contentRef, scrollToFirstError};
};
