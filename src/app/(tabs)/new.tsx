export { NewScriptPage as default } from '@/components/newScript/NewScriptPage';
