import type { ReactElement } from 'react';

import { ErrorMessage, type ErrorMessageProps } from '@shared/components';

import type { ValidatedField } from '../domain/form-values';
import { useFieldError } from '../hooks/use-editor';

interface FieldErrorProps extends Omit<ErrorMessageProps, 'message'> {
  fields: readonly ValidatedField[];
}

/** Shows the first error among `fields`. */
export function FieldError({ fields, ...props }: FieldErrorProps): ReactElement | null {
  const message = useFieldError(fields);
  return message === null ? null : <ErrorMessage message={message} {...props} />;
}
