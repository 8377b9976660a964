export {
  NumberField,
  PasswordField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from './fields';
export { FormScreen } from './FormScreen';
export { Labelled, TextBox } from './Labelled';
export { Select } from './Select';
export { useSchemaForm } from './useSchemaForm';
