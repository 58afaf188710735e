import {object} from 'yup';
import {currentPasswordRule, emailRule} from '../../validation/rules';

export const signInSchema = object({
  email: emailRule,
  password: currentPasswordRule,
});
