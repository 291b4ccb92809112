export * from './ChoiceField';
export * from './Field';
export * from './FormScreen';
export * from './MomentField';
export * from './SwitchField';
export * from './TextField';
export * from './useField';
export * from './WindField';
