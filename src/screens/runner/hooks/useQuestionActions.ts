import {useNavigation} from '@react-navigation/native';
import {Keyboard, Platform} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import type {AnswerValue} from '../../../types';
import {changeValue, clearInputText} from '../draftChanges';
import type {Question} from '../questions';
import {useRunnerActions} from '../RunnerContext';

interface QuestionActions {
  /** Stores a value that was chosen with a tap, and puts any keyboard away. */
  selectValue: (question: Question, value: AnswerValue) => void;
  openKeypad: (question: Question) => void;
  openNote: (question: Question) => void;
  openCamera: (question: Question) => void;
}

export function useQuestionActions(): QuestionActions {
  const navigation = useNavigation();
  const {draftId, saveChange, setFocus} = useRunnerActions();

  function closeKeyboards(): void {
    Keyboard.dismiss();
    setFocus(null);
  }

  return {
    selectValue: ({key}, value) => {
      closeKeyboards();
      saveChange(changeValue(key, value));
    },
    openKeypad: ({key, typedText}) => {
      // Editing resumes from the formatted value that is on screen.
      if (typedText !== undefined) {
        saveChange(clearInputText(key));
      }
      // Android leaves the previous input's keyboard open, on top of the keypad.
      if (Platform.OS === 'android') {
        void KeyboardController.dismiss({keepFocus: true});
      }
      setFocus({key, target: 'keypad'});
    },
    openNote: ({key}) => setFocus({key, target: 'note'}),
    openCamera: ({field, instance}) => {
      closeKeyboards();
      navigation.navigate('Camera', {
        draftId,
        fieldId: field.id,
        instanceId: instance?.id ?? null,
      });
    },
  };
}
