import { laterScreen } from '@/components/laterScreen';

export default laterScreen('projects');
