import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fillField, pressButton } from '@/dev/testing/actions';

import { Button } from './button';
import { TextField } from './text-field';

function RejectingForm() {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        requiredMessage="Enter a name."
        errorMessage={formState.isSubmitted ? 'Name refused.' : undefined}
      />
      <Button label="Save" onPress={handleSubmit(() => {})} />
    </>
  );
}

beforeEach(async () => {
  render(<RejectingForm />);
  await fillField('Name', 'R');
  await pressButton('Save');
  await screen.findByText('Name refused.');
});

it("hides the server's error once the text is edited", async () => {
  await fillField('Name', 'Robin');

  expect(screen.queryByText('Name refused.')).toBeNull();
});

it('shows the same error again when the edited text is refused too', async () => {
  await fillField('Name', 'X');
  await pressButton('Save');

  expect(screen.getByText('Name refused.')).toBeVisible();
});
