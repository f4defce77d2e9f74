import { useState } from 'react';
import { newId } from '../utils/newId';

/** One id for the life of a form, so that sending it again after a lost reply creates nothing twice. */
export const useNewId = () => useState(newId)[0];
