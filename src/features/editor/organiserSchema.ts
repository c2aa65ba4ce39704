import {z} from 'zod';

import type {EditorOrganiser} from '../../api/generated';
import type {FieldGroup} from './conflicts';
import {descriptionSchema, nameSchema, optionalUrlSchema} from './fieldSchemas';

export const organiserSchema = z.object({
  name: nameSchema,
  about: descriptionSchema,
  website: optionalUrlSchema,
});

type OrganiserValues = z.input<typeof organiserSchema>;

export function buildOrganiserValues(organiser: Partial<EditorOrganiser> = {}): OrganiserValues {
  const {name = '', about = '', website} = organiser;
  return {name, about, website: website ?? ''};
}

export const ORGANISER_FIELD_GROUPS: FieldGroup<OrganiserValues>[] = [
  {label: 'Name', fieldNames: ['name']},
  {label: 'About', fieldNames: ['about']},
  {label: 'Website', fieldNames: ['website']},
];
