import MedicineFormScreen from './MedicineFormScreen';
import MedicinesScreen from './MedicinesScreen';

export default { Medicines: MedicinesScreen, MedicineForm: MedicineFormScreen };
