export { ProjectsPage as default } from '@/components/projects/ProjectsPage';
