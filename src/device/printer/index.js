import TcpSocket from 'react-native-tcp-socket';
import { printerOver } from './printerOver.mjs';

export const printer = printerOver(TcpSocket);
