import {
  Anchor,
  type InputWrapperProps,
  NativeSelect,
  SimpleGrid,
  Textarea,
  TextInput,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { CATEGORIES, LEVELS } from '@respite/core/catalog/vocabulary';
import type { Library } from '@respite/core/editor/editor-api';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { choicesOf, optionalInput } from './inputs';
import { PictureField } from './PictureField';

type Listing = Omit<Library['programs'][number], 'id' | 'sessionIds'>;

export const NEW_LISTING: Listing = {
  category: 'yoga',
  title: '',
  description: '',
  topic: '',
  level: null,
  objective: null,
  expertId: '',
  coverKey: null,
  coverUrl: null,
  published: false,
};

interface Props {
  form: Pick<UseFormReturnType<object>, 'getInputProps'>;
  library: Library;
}

const LINK_BENEATH: InputWrapperProps['inputWrapperOrder'] = [
  'label',
  'input',
  'error',
  'description',
];

/** In another tab, so that this form and its upload carry on. */
const addElsewhere = (what: string, to: string): ReactNode => (
  <Anchor component={Link} to={to} target="_blank" size="sm">
    Add {what} in a new tab
  </Anchor>
);

/** What sessions and programs have in common. */
export function ListingFields({ form, library }: Props): ReactNode {
  const category = form.getInputProps('category');
  const topic = form.getInputProps('topic');
  const expert = form.getInputProps('expertId');
  const used = (field: 'topic' | 'objective'): ReactNode => (
    <datalist id={`${field}s`}>
      {[
        ...new Set(
          library.sessions
            .filter((session) => session.category === category.value)
            .map((session) => session[field]),
        ),
      ].map((word) => word && <option key={word} value={word} />)}
    </datalist>
  );
  return (
    <>
      <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
      <Textarea
        label="Description"
        rows={3}
        resize="vertical"
        {...form.getInputProps('description')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label="Category"
          data={choicesOf(CATEGORIES)}
          {...category}
          onChange={(event) => {
            category.onChange(event);
            topic.onChange('');
            form.getInputProps('objective').onChange(null);
          }}
        />
        {category.value === 'yoga' ? (
          <NativeSelect
            label="Theme"
            description={addElsewhere('a theme', '/themes')}
            inputWrapperOrder={LINK_BENEATH}
            data={[
              { value: '', label: 'Choose a theme' },
              ...library.themes.map((theme) => theme.topic),
            ]}
            {...topic}
          />
        ) : (
          <TextInput label="Topic" list="topics" {...topic} />
        )}
        <NativeSelect
          label="Level"
          data={[{ value: '', label: 'Any level' }, ...choicesOf(LEVELS)]}
          {...optionalInput(form, 'level')}
        />
        <NativeSelect
          label="Expert"
          description={addElsewhere('an expert', '/experts')}
          inputWrapperOrder={LINK_BENEATH}
          data={[
            { value: '', label: 'Choose an expert' },
            ...library.experts.map(({ id, displayName }) => ({ value: id, label: displayName })),
          ]}
          {...expert}
          error={expert.error && 'Choose an expert.'}
        />
        {category.value === 'fitness' && (
          <TextInput label="Objective" list="objectives" {...optionalInput(form, 'objective')} />
        )}
      </SimpleGrid>
      {used('topic')}
      {used('objective')}
      <PictureField form={form} path="cover" noun="cover" />
    </>
  );
}
