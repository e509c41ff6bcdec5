// A program: is sent a day's lists, and sends its parent their workbook.
import writeExcelFile from 'write-excel-file/node';
import { sheetsOf } from './sheets.js';

process.once('message', async (day) => process.send(await writeExcelFile(sheetsOf(day)).toBuffer()));
