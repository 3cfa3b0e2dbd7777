import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {View} from 'react-native';

/** The view of each field on screen, and its name in the form. */
export type Anchors = Map<RefObject<View | null>, string>;

export const AnchorsContext = createContext<Anchors>(new Map());

type FieldAnchorProps = {name: string; children: ReactNode};

/** Marks where a field is, so that its problem can be scrolled to. */
export const FieldAnchor = ({
  name,
  children,
}: FieldAnchorProps): ReactElement => {
  const anchors = useContext(AnchorsContext);
  const view = useRef<View>(null);
  useEffect(() => {
    anchors.set(view, name);
    return () => {
      anchors.delete(view);
    };
  }, [anchors, name]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
};
