import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isActive`, Back skips the forms. They still hold the saved report, and the next card's
 * values typed into them would overwrite it.
 */
export function useBackToLeaveFlow(isActive) {
  const navigation = useNavigation();

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
      return;
    }
    const hasDetail = navigation.getState().routes.some(({ name }) => name === 'ReportDetail');
    navigation.popTo(hasDetail ? 'ReportDetail' : 'Home', {}, { merge: true });
  });
}
