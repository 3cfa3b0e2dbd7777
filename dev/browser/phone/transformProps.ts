import type {ReactNode} from 'react';

type ForwardRefComponent<Props> = {
  render: (props: Props, ref: unknown) => ReactNode;
};

/** Applies `transform` to the props of every instance of a react-native-web `component`. */
export const transformProps = <Props>(
  component: unknown,
  transform: (props: Props) => Props,
): void => {
  const target = component as ForwardRefComponent<Props>;
  const {render} = target;
  target.render = (props, ref) => render(transform(props), ref);
};
