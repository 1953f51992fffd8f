import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TextField } from '@/components/controls/TextField';

test('the text attributes stay the same throughout kana composition', () => {
  const createField = (value: string) => <TextField label="Title" isLabelHidden value={value} />;
  render(createField(''));
  const input = screen.getByLabelText('Title');
  const initialStyle: unknown = input.props.style;
  expect(input).toHaveStyle({ fontFamily: Platform.OS === 'ios' ? 'Hiragino Sans' : 'NotoSansJP' });

  for (const value of ['s', 'そ', 'そうそう', '葬送', '']) {
    screen.rerender(createField(value));
    expect(screen.getByLabelText('Title')).toHaveProp('style', initialStyle);
  }
});
