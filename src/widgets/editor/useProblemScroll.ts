import {useRef, useState, type ComponentRef, type RefObject} from 'react';
import {get, type FieldErrors} from 'react-hook-form';
import {Keyboard, type View} from 'react-native';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {sizes} from '../../shared/theme/theme';
import type {Anchors} from './FieldAnchor';

type Scroller = ComponentRef<typeof KeyboardAwareScrollView>;

type ProblemScroll = {
  anchors: Anchors;
  scroller: RefObject<Scroller | null>;
  /** The view that holds every field. */
  content: RefObject<View | null>;
  showFirstProblem(errors: FieldErrors): Promise<void>;
};

const topOf = (field: View, content: View): Promise<number> =>
  new Promise(resolve =>
    field.measureLayout(
      content,
      (_, top) => resolve(top),
      () => resolve(0),
    ),
  );

export const useProblemScroll = (): ProblemScroll => {
  const [anchors] = useState<Anchors>(() => new Map());
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const animated = !useReducedMotion();

  const showFirstProblem = async (errors: FieldErrors): Promise<void> => {
    Keyboard.dismiss();
    const tops = await Promise.all(
      [...anchors].flatMap(([{current: field}, name]) =>
        field && content.current && get(errors, name)
          ? [topOf(field, content.current)]
          : [],
      ),
    );
    const [top = 0] = tops.sort((a, b) => a - b);
    scroller.current?.scrollTo({y: Math.max(top - sizes.cardGap, 0), animated});
  };

  return {anchors, scroller, content, showFirstProblem};
};
