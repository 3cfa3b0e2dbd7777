import {Linking} from 'react-native';
import type {Dialler} from '../ports/device';

export const dialler: Dialler = {
  dial: async phoneNumber => {
    const url = `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS also rejects when the user declines its "Call?" question.
      if (!(await Linking.canOpenURL(url))) {
        throw error;
      }
    }
  },
};
