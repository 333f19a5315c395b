import Joi from 'joi';
import type { CorrectionRequest, Mark, MarkType } from '../../redux/api';
import { reasonSchema } from '../../utils/fieldSchemas';
import { moment } from '../../utils/moment';

export interface EmployeeRef {
  id: string;
  name: string;
}

/** What is known about a correction when its form opens. */
export type CorrectionDraft = { at?: string; reason?: string } & (
  | { action: 'add'; employee?: EmployeeRef; type?: MarkType }
  | { action: 'void' | 'change_time'; mark: Mark }
);

export interface CorrectionValues {
  /** Undefined until one is chosen for an added mark. */
  employee: EmployeeRef | undefined;
  type: MarkType;
  at: string;
  reason: string;
}

export function getInitialValues(draft: CorrectionDraft): CorrectionValues {
  const reason = draft.reason ?? '';
  if (draft.action === 'add') {
    const at = draft.at ?? moment().startOf('minute').toISOString();
    return { employee: draft.employee, type: draft.type ?? 'in', at, reason };
  }
  const { employeeId, employeeName, type, at } = draft.mark;
  const employee = { id: employeeId, name: employeeName };
  return { employee, type, at: draft.at ?? at, reason };
}

/** The validation code of what is wrong with `at`, if anything. */
function findTimeError(draft: CorrectionDraft, at: string): string | undefined {
  if (draft.action === 'void') {
    return undefined;
  }
  if (moment(at).isAfter(moment())) {
    return 'time.future';
  }
  const isUnchanged =
    draft.action === 'change_time' && moment(at).isSame(draft.mark.at);
  return isUnchanged ? 'time.unchanged' : undefined;
}

export function createCorrectionSchema(
  draft: CorrectionDraft,
): Joi.ObjectSchema<CorrectionValues> {
  return Joi.object({
    employee: Joi.object().required(),
    type: Joi.string(),
    at: Joi.string().custom((at: string, helpers) => {
      const errorCode = findTimeError(draft, at);
      return errorCode ? helpers.error(errorCode) : at;
    }),
    reason: reasonSchema,
  });
}

/** Whether the values describe a correction, leaving its reason aside. */
export function canPreview(
  draft: CorrectionDraft,
  { employee, at }: CorrectionValues,
): boolean {
  return employee !== undefined && findTimeError(draft, at) === undefined;
}

/** The request without its reason. */
export function createCorrectionRequest(
  draft: CorrectionDraft,
  { employee, type, at }: CorrectionValues,
): CorrectionRequest {
  switch (draft.action) {
    case 'add':
      return { action: 'add', employeeId: employee?.id, type, at };
    case 'change_time':
      return { action: 'change_time', markId: draft.mark.id, at };
    case 'void':
      return { action: 'void', markId: draft.mark.id };
  }
}
