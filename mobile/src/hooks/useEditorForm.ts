import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import type { FieldErrors } from '../utils/editorValidation';
import { useShowToast } from './useRuntime';

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values];

export interface EditorForm<Values> {
  values: Values;
  /** Empty until validateForm has been called. */
  errors: FieldErrors<Values>;
  hasUnsavedChanges: boolean;
  updateValues: (changes: Partial<Values>) => void;
  /** Returns the props that connect a TextField to `values[name]`. */
  getFieldProps: (name: TextFieldName<Values>) => {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    ref: (input: TextInput | null) => void;
  };
  /** Shows the errors and focuses the first invalid field. Returns true when there are none. */
  validateForm: () => boolean;
  /** Leaves the screen without the discard question, and shows `message` as a toast. */
  closeForm: (message: string) => void;
}

/** The state of an EditorScreen. `initialValues` is read once, so a refetch replaces no input. */
export function useEditorForm<Values extends object>(
  initialValues: Values,
  validateValues: (values: Values) => FieldErrors<Values>,
): EditorForm<Values> {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [savedValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isClosed, setIsClosed] = useState(false);
  const [inputsByName] = useState(() => new Map<keyof Values, TextInput | null>());
  const errors: FieldErrors<Values> = areErrorsShown ? validateValues(values) : {};

  // DiscardGuard must render with hasUnsavedChanges false before the screen is removed.
  useEffect(() => {
    if (isClosed) {
      navigation.goBack();
    }
  }, [isClosed, navigation]);

  return {
    values,
    errors,
    hasUnsavedChanges: !isClosed && JSON.stringify(values) !== JSON.stringify(savedValues),
    updateValues: changes => setValues(current => ({ ...current, ...changes })),
    getFieldProps: name => ({
      value: values[name] as string,
      error: errors[name],
      onChangeText: text => setValues(current => ({ ...current, [name]: text })),
      ref: input => void inputsByName.set(name, input),
    }),
    validateForm: () => {
      const currentErrors = validateValues(values);
      const [, invalidInput] = [...inputsByName].find(([name]) => currentErrors[name]) ?? [];
      invalidInput?.focus();
      setAreErrorsShown(true);
      return !Object.values(currentErrors).some(Boolean);
    },
    closeForm: message => {
      showToast(message);
      setIsClosed(true);
    },
  };
}
