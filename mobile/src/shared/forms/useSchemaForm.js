import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form whose submitted values are those that the schema casts and accepts. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: yupResolver(schema), defaultValues });
