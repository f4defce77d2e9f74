import ProgramScreen from './ProgramScreen';

export default { Program: ProgramScreen };
