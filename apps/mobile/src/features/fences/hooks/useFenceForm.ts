import { zodResolver } from '@hookform/resolvers/zod';
import { type FenceContent, fenceContentSchema, type Polygon } from '@roamwell/contracts/fences';
import { type FenceValidation, validateFence } from '@roamwell/domain/fences';
import { preparePolygon } from '@roamwell/domain/geometry';
import { useMemo, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { getDefaultName } from '../utils/formatFence';
import { inferParentId } from '../utils/inferParent';
import type { LocalFence } from '../utils/mergeFences';

const detailsSchema = fenceContentSchema.omit({ polygon: true });

export type FenceViolation = Extract<FenceValidation, { isValid: false }>;

type Options = {
  originalFence: LocalFence | undefined;
  otherFences: LocalFence[];
  polygon: Polygon;
};

type SubmitHandlers = {
  onValid: (content: FenceContent, areaAcres: number) => Promise<void>;
  onViolation: (violation: FenceViolation) => void;
};

export type FenceForm = Pick<FenceContent, 'type' | 'parentId' | 'enabled'> & {
  control: Control<z.input<typeof detailsSchema>, unknown, z.output<typeof detailsSchema>>;
  safeFences: LocalFence[];
  /** Set from the first attempt to save, and current after every change. */
  violation: FenceViolation | undefined;
  isDirty: boolean;
  isSaving: boolean;
  setType: (type: FenceContent['type']) => void;
  setParentId: (parentId: string) => void;
  setEnabled: (enabled: boolean) => void;
  submitForm: (handlers: SubmitHandlers) => Promise<void>;
};

export function useFenceForm({ originalFence, otherFences, polygon }: Options): FenceForm {
  const [defaultValues] = useState(() =>
    detailsSchema.parse(
      originalFence ?? { name: getDefaultName('safe', otherFences), type: 'safe' },
    ),
  );
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues,
  });
  const [type, chosenParentId, enabled = true] = useWatch({
    control,
    name: ['type', 'parentId', 'enabled'],
  });
  const isRestricted = type === 'restricted';

  const safeFences = useMemo(
    () => otherFences.filter((fence) => fence.type === 'safe'),
    [otherFences],
  );
  // Until the user chooses a parent, it follows where the fence is drawn.
  const parentCandidates = useMemo(
    () =>
      isRestricted && !chosenParentId
        ? safeFences.map((fence) => ({ ...fence, prepared: preparePolygon(fence.polygon) }))
        : [],
    [isRestricted, chosenParentId, safeFences],
  );
  const parentId = isRestricted
    ? (chosenParentId ?? inferParentId(polygon, parentCandidates))
    : null;

  const shape = useMemo(
    () => ({ id: originalFence?.id, type, parentId, polygon }),
    [originalFence, type, parentId, polygon],
  );
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const validation = useMemo(
    () => (hasFailedValidation ? validateFence(shape, otherFences) : undefined),
    [hasFailedValidation, shape, otherFences],
  );

  return {
    control,
    type,
    parentId,
    enabled,
    safeFences,
    violation: validation?.isValid === false ? validation : undefined,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    setType(nextType) {
      if (getValues('name') === getDefaultName(type, otherFences))
        setValue('name', getDefaultName(nextType, otherFences));
      setValue('type', nextType, { shouldDirty: true });
    },
    setParentId: (nextParentId) => setValue('parentId', nextParentId, { shouldDirty: true }),
    setEnabled: (nextEnabled) => setValue('enabled', nextEnabled, { shouldDirty: true }),
    submitForm: ({ onValid, onViolation }) =>
      handleSubmit(async (details) => {
        const result = validateFence(shape, otherFences);
        setHasFailedValidation(!result.isValid);
        if (result.isValid) await onValid({ ...details, parentId, polygon }, result.areaAcres);
        else onViolation(result);
      })(),
  };
}
