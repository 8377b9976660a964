export {
  NumberField,
  PasswordField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from './fields';
export { FormScreen } from './FormScreen';
export { Labelled } from './Labelled';
export { RemoveButton } from './RemoveButton';
export { Select } from './Select';
export { useSchemaForm } from './useSchemaForm';
