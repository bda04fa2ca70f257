export * from './LocationFields';
export * from './NumberField';
export * from './PlaceSheets';
export * from './ReasonSheet';
export * from './SelectField';
export * from './SwitchField';
export * from './TextField';
