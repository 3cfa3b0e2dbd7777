import {memoise} from '@dosewren/domain';

const CAPACITY = 2_000;

/** For long-lived caches, such as those of Intl results: on a phone, each Intl call is a native call. */
export const memoiseBounded = <Key, Value>(
  compute: (key: Key) => Value,
): ((key: Key) => Value) => memoise(compute, CAPACITY);
