import {useSelector} from 'react-redux';
import type {StoreState} from './createStore';

export const useStoreValue = useSelector.withTypes<StoreState>();
