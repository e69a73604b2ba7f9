import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RowGroup } from './Card';
import { PickerField } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** A single choice among options, each { value, label, icon?, description? }. */
export function OptionList({ options, value, onChange, isReadOnly }) {
  return (
    <RowGroup>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isReadOnly}
            icon={option.icon}
            title={option.label}
            titleVariant={isSelected ? 'bodyStrong' : 'body'}
            subtitle={option.description}
            trailing={
              <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} color={isSelected ? 'text' : 'muted'} />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </RowGroup>
  );
}

/** Closes on a choice. Render it only while it is open. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectValue(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}

/** Takes Field's props. */
export function SelectField({ options, value, onChange, placeholder, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={selectedOption?.label}
        icon={selectedOption?.icon}
        placeholder={placeholder ?? t('common.choose')}
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet title={fieldProps.label} {...{ options, value, onChange }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
