import { maximumOnly, TEXT_LIMITS } from '@hk-life-q/rules';
import Search from 'lucide-react-native/icons/search';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type SearchFieldProps = Omit<TextFieldProps<{ q: string }>, 'name'>;

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      name="q"
      hideLabel
      icon={Search}
      placeholder={props.label}
      limit={maximumOnly(TEXT_LIMITS.searchQuery)}
      counter="near-limit"
      clearButtonMode="while-editing"
      enterKeyHint="search"
      autoCapitalize="none"
      {...props}
    />
  );
}
