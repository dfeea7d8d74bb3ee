import { useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { OptionCard } from '@/components/OptionCard';
import { ListScreen } from '@/components/Screen';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { getCountryName, searchCountries } from '@/lib/profile/countries';

interface CountryFieldProps {
  country: string | undefined;
  onChange: (country: string) => void;
}

export function CountryField({ country, onChange }: CountryFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeList = () => setIsOpen(false);
  return (
    <>
      <SelectField
        label="Country"
        icon="globe"
        placeholder="Choose your country"
        valueText={country && getCountryName(country)}
        onPress={() => setIsOpen(true)}
      />
      <Modal
        visible={isOpen}
        aria-label="Country"
        animationType="slide"
        presentationStyle="pageSheet"
        onRequestClose={closeList}
      >
        <SafeAreaProvider>
          <CountryList country={country} onChange={onChange} onClose={closeList} />
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

function CountryList({ country, onChange, onClose }: CountryFieldProps & { onClose: () => void }) {
  const [searchText, setSearchText] = useState('');
  return (
    <ListScreen
      chrome="none"
      header={
        <>
          <SectionTitle
            title="Your country"
            action={<IconButton icon="x" label="Close" onPress={onClose} />}
          />
          <TextField
            label="Search countries"
            isLabelHidden
            placeholder="Search"
            icon="search"
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
            autoFocus
          />
        </>
      }
      data={searchCountries(searchText)}
      keyExtractor={(code) => code}
      renderItem={({ item: code }) => (
        <OptionCard
          label={getCountryName(code)}
          isSelected={code === country}
          onPress={() => {
            onChange(code);
            onClose();
          }}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title="No country found"
          message="Check the spelling, or try its English name."
        />
      }
    />
  );
}
