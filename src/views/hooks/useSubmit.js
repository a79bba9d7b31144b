import {useState} from 'react';
import {useDispatch} from 'react-redux';

/**
 * Runs a form's thunk, and keeps its failure for display beside the form.
 * `submitThunk(thunk)` resolves to whether it succeeded.
 */
export const useSubmit = () => {
  const dispatch = useDispatch();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  const submitThunk = async thunk => {
    setErrorCode(null);
    setIsSubmitting(true);
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      setErrorCode(error.code ?? 'UNKNOWN');
      return false;
    } finally {
      setIsSubmitting(false);
    }
  };

  return {
    submitThunk,
    isSubmitting,
    errorCode,
    clearError: () => setErrorCode(null),
  };
};
